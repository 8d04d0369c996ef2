from unittest.mock import Mock
from uuid import uuid4

from kalitka.core.database import (
    commit_transaction,
    release_connection,
    run_after_commit,
    run_batch_after_commit,
)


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


def test_batch_callback_runs_once_with_every_id(app):
    callback, first_id, second_id = Mock(), uuid4(), uuid4()

    with app.app_context():
        run_batch_after_commit(callback, [first_id])
        run_batch_after_commit(callback, [second_id])
        commit_transaction()

    callback.assert_called_once_with({first_id, second_id})


def test_batch_omits_the_ids_of_an_earlier_transaction(app):
    callback, later_id = Mock(), uuid4()

    with app.app_context():
        run_batch_after_commit(callback, [uuid4()])
        commit_transaction()
        run_batch_after_commit(callback, [later_id])
        commit_transaction()

    callback.assert_called_with({later_id})
