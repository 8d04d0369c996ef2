from kalitka.core.database import commit_transaction, release_connection, run_after_commit


def test_blocking_callback_runs_after_the_others(app):
    calls = []

    with app.app_context():
        run_after_commit(lambda: calls.append("operator request"), is_blocking=True)
        run_after_commit(lambda: calls.append("emit"))
        commit_transaction()

    assert calls == ["emit", "operator request"]


def test_blocking_callback_may_release_the_connection_without_discarding_the_next(app):
    calls = []

    with app.app_context():
        run_after_commit(release_connection, is_blocking=True)
        run_after_commit(lambda: calls.append("operator request"), is_blocking=True)
        commit_transaction()

    assert calls == ["operator request"]
