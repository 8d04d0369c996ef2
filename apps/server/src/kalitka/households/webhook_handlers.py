from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert

from kalitka.accounts.models import OperatorAccount
from kalitka.authorization.locks import lock_accounts
from kalitka.core.database import db, run_after_commit
from kalitka.core.settings import OperatorId
from kalitka.households.contract_changes import apply_pending_changes
from kalitka.households.models import ContractChange
from kalitka.integrations.operator.events import ContractChanged


def handle_contract_changed(operator: OperatorId, event: ContractChanged) -> None:
    accounts = lock_accounts(
        OperatorAccount.operator == operator, OperatorAccount.contract_no == event.contract_no
    )
    if not accounts:
        return
    change_id = uuid4()
    db.session.execute(
        insert(ContractChange)
        .values(id=change_id, account_id=accounts[0].id)
        .on_conflict_do_update(index_elements=["account_id"], set_={"id": change_id})
    )
    run_after_commit(
        lambda: apply_pending_changes(operator, ContractChange.id == change_id), is_blocking=True
    )
