from kalitka.core.errors import ConflictError


class CannotInviteSelfError(ConflictError):
    code = "cannot_invite_self"


class AlreadyInvitedError(ConflictError):
    code = "already_invited"


class FamilyLimitError(ConflictError):
    code = "family_limit_reached"


class MemberRevokedError(ConflictError):
    code = "member_revoked"
