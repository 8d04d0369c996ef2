"""The logins that the seed creates."""

from typing import NamedTuple

from kalitka.core.localization import Language
from kalitka.core.settings import OperatorId


class DemoContract(NamedTuple):
    operator: OperatorId
    contract_no: str
    password: str


PHONE_PREFIXES = {Language.EN: "+791600000", Language.RU: "+792600000"}
SEEDED_PHONE = f"{PHONE_PREFIXES[Language.EN]}48"
# The simulator numbers contracts in order of creation, and this is the seed's second one at opA.
UNLINKED_CONTRACT = DemoContract(OperatorId.OP_A, "100002", "lesnaya49")
