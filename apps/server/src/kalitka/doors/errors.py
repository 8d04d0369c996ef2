from kalitka.core.errors import BadGatewayError


class DoorUnreachableError(BadGatewayError):
    code = "panel_unreachable"


class DoorResultUnknownError(BadGatewayError):
    code = "door_result_unknown"
