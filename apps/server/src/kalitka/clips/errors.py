from kalitka.core.errors import ConflictError, GoneError


class ExportLimitError(ConflictError):
    code = "export_limit_reached"


class ExportExpiredError(GoneError):
    code = "export_expired"
