"""The installed server on a database that it has just migrated. In CI, that is the wheel."""

from tests.support.access import create_pass


def test_installed_server_opens_a_door_behind_the_tls_proxy(deployment, resident):
    response = resident.open_door()

    assert response.status_code == 200
    assert [command.result for command in deployment.list_door_commands(resident)] == ["opened"]


def test_installed_server_has_the_guest_page_templates(resident):
    guest_pass = create_pass(resident.client, resident.address)

    assert resident.client.get(guest_pass["linkUrl"]).status_code == 200
