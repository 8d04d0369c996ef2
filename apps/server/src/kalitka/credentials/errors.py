from kalitka.core.errors import ConflictError


class AddressHasNoDoorError(ConflictError):
    code = "address_has_no_door"


class AddressHasNoBarrierError(ConflictError):
    code = "address_has_no_barrier"
