import re
from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from kalitka.accounts.models import Role
from kalitka.addresses.schemas import Address
from kalitka.core.one_time_codes import SmsCode
from kalitka.core.pagination import Page
from kalitka.core.schemas import RequestSchema, ResponseSchema
from kalitka.core.settings import OperatorId

MAX_CONTRACT_NO_LENGTH = 64
MAX_PASSWORD_LENGTH = 128


def _normalize_contract_no(text: str) -> str:
    """Remove what a copy from a bill adds: spaces, a number sign and invisible marks."""
    contract_no = re.sub(r"[\s№#\u200b-\u200f\u202a-\u202e\ufeff]", "", text)
    if not contract_no:
        raise PydanticCustomError("invalid_contract_no", "Value has no contract number")
    return re.sub(r"[\u2010-\u2015]", "-", contract_no)


ContractNo = Annotated[
    str, Field(max_length=MAX_CONTRACT_NO_LENGTH), AfterValidator(_normalize_contract_no)
]
Password = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PASSWORD_LENGTH)
]


class ContractReference(RequestSchema):
    operator: OperatorId
    contract_no: ContractNo


class LinkAccountRequest(ContractReference):
    """Holds exactly one of `password` and `code`."""

    password: Password | None = Field(default=None, repr=False)
    code: SmsCode | None = Field(default=None, repr=False)

    @model_validator(mode="after")
    def require_one_secret(self) -> Self:
        if (self.password is None) == (self.code is None):
            raise PydanticCustomError("password_or_code", "Give exactly one of password and code")
        return self


class OperatorAccount(ResponseSchema):
    id: UUID
    user_id: UUID
    operator: OperatorId
    contract_no: str
    role: Role
    linked_at: datetime


class OperatorAccountPage(Page[OperatorAccount]):
    """The contracts that the user holds or shares as a family member."""


class LinkAccountResult(ResponseSchema):
    account: OperatorAccount
    addresses: list[Address]
