from kalitka.core.errors import ForbiddenError


class HolderOnlyError(ForbiddenError):
    code = "holder_only"
