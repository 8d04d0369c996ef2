import pytest
from sqlalchemy import make_url

from dev.environment import DATABASE_URL, REDIS_URL
from dev.ports import LOOPBACK_HOST, allocate_port
from dev.prerequisites import find_postgresql_problem, find_redis_problem


def test_running_services_have_no_problem():
    assert (find_postgresql_problem(DATABASE_URL), find_redis_problem(REDIS_URL)) == (None, None)


@pytest.mark.parametrize("url", ["localhost", "postgresql://localhost"])
def test_url_without_a_database_name_is_reported(url):
    assert "DATABASE_URL names no database" in find_postgresql_problem(url)


def test_refused_login_is_reported_with_the_createuser_command():
    url = make_url(DATABASE_URL).set(username="kalitka_missing_role")

    assert "createuser" in find_postgresql_problem(str(url))


@pytest.mark.parametrize(
    ("find_problem", "scheme"),
    [(find_postgresql_problem, "postgresql"), (find_redis_problem, "redis")],
)
def test_stopped_service_is_reported_without_its_password(find_problem, scheme):
    problem = find_problem(f"{scheme}://kalitka:hunter2@{LOOPBACK_HOST}:{allocate_port()}/0")

    assert "Install and start it" in problem
    assert "hunter2" not in problem
