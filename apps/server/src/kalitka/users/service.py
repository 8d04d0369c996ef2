from uuid import UUID

from kalitka.core.database import commit_transaction, db
from kalitka.realtime.events import Resource, announce_change
from kalitka.users import schemas
from kalitka.users.models import User


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def update_profile(user_id: UUID, request: schemas.UpdateProfileRequest) -> User:
    user = get_user(user_id)
    for field_name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(user, field_name, value)
    if "name" in request.model_fields_set:
        user.name = request.name
    announce_change(Resource.PROFILE, [user_id])
    commit_transaction()
    return user
