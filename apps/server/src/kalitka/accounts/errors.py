from kalitka.core.errors import ApiError, ConflictError


class WrongContractPasswordError(ApiError):
    code = "wrong_contract_password"


class WrongContractCodeError(ApiError):
    code = "wrong_contract_code"


class ContractAlreadyLinkedError(ConflictError):
    code = "contract_already_linked"


class ContractHasHolderError(ConflictError):
    code = "contract_has_holder"
