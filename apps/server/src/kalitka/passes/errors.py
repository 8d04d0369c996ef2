from kalitka.core.errors import ConflictError


class PassLimitError(ConflictError):
    code = "pass_limit_reached"
