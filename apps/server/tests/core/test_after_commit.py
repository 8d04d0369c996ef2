from unittest.mock import Mock
from uuid import uuid4

from kalitka.core.database import (
    commit_transaction,
    release_connection,
    rollback_transaction,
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


def test_failed_callback_announces_nothing_from_its_own_transaction(app):
    announce = Mock()

    def fail_before_commit():
        run_after_commit(announce)
        raise RuntimeError("deadlock")

    with app.app_context():
        run_after_commit(fail_before_commit, is_blocking=True)
        commit_transaction()
        release_connection()

    announce.assert_not_called()


def test_failed_callback_does_not_discard_the_next(app):
    next_callback = Mock()

    with app.app_context():
        run_after_commit(Mock(side_effect=RuntimeError("emit failed")))
        run_after_commit(next_callback, is_blocking=True)
        commit_transaction()

    next_callback.assert_called_once_with()


def test_batch_callback_runs_once_with_every_id(app):
    callback, first_id, second_id = Mock(), uuid4(), uuid4()

    with app.app_context():
        run_batch_after_commit(callback, [first_id])
        run_batch_after_commit(callback, [second_id])
        commit_transaction()

    callback.assert_called_once_with({first_id, second_id})


def test_batch_omits_the_ids_of_a_discarded_transaction(app):
    callback, committed_id = Mock(), uuid4()

    with app.app_context():
        run_batch_after_commit(callback, [uuid4()])
        rollback_transaction()
        run_batch_after_commit(callback, [committed_id])
        commit_transaction()

    callback.assert_called_once_with({committed_id})
