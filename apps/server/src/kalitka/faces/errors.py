from kalitka.core.errors import ConflictError


class PanelBusyError(ConflictError):
    code = "panel_busy"


class FaceAlreadyEnrolledError(ConflictError):
    code = "face_already_enrolled"
