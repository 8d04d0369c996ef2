from kalitka.core.errors import ConflictError


class DuplicatePlateError(ConflictError):
    code = "duplicate_plate"


class VehicleLimitError(ConflictError):
    code = "vehicle_limit_reached"
