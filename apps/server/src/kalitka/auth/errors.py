from kalitka.core.errors import ApiError, RateLimitError


class WrongCodeError(ApiError):
    code = "wrong_code"


class CodeExpiredError(ApiError):
    code = "code_expired"


class CodeAlreadySentError(RateLimitError):
    code = "code_already_sent"


class SignInLockedError(ApiError):
    status = 423
    code = "sign_in_locked"
