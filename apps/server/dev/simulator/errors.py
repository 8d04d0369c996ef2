from http import HTTPStatus

from kalitka.integrations.operator.schemas import OperatorErrorCode

ERROR_STATUSES = {
    OperatorErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    OperatorErrorCode.WRONG_CREDENTIALS: HTTPStatus.FORBIDDEN,
    OperatorErrorCode.CONTRACT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    OperatorErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    OperatorErrorCode.PANEL_BUSY: HTTPStatus.CONFLICT,
    OperatorErrorCode.COMMAND_EXPIRED: HTTPStatus.GONE,
    OperatorErrorCode.CALL_GONE: HTTPStatus.GONE,
    OperatorErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    OperatorErrorCode.DEVICE_UNREACHABLE: HTTPStatus.BAD_GATEWAY,
    OperatorErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class SimulatorError(Exception):
    """Becomes an error response of the operator API or the control API."""

    def __init__(self, code: OperatorErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
