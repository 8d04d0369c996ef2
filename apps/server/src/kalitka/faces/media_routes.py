from flask import Blueprint, Response

from kalitka.core.public_views import allow_anonymous
from kalitka.core.rate_limits import limit_by_key
from kalitka.faces import service
from kalitka.media.urls import MediaResource, authenticate_media_token

PHOTO_LIMIT_PER_USER = "60/minute"

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.get("/faces/<token>/photo.jpg")
@allow_anonymous
def get_face_photo(token: str) -> Response:
    media_request = authenticate_media_token(MediaResource.FACES, token)
    user_id = media_request.caller.user_id
    with limit_by_key(PHOTO_LIMIT_PER_USER, user_id):
        photo = service.fetch_photo(user_id, media_request.resource_id)
    return Response(photo, mimetype="image/jpeg")
