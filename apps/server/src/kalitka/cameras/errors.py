from kalitka.core.errors import BadGatewayError, NotFoundError


class CameraOfflineError(BadGatewayError):
    code = "camera_offline"


class ArchiveUnavailableError(BadGatewayError):
    code = "archive_unavailable"


class RecordingNotFoundError(NotFoundError):
    code = "recording_not_found"
