"""The people around one household, and the status that each kind of resource gives them."""

from enum import StrEnum, auto


class Actor(StrEnum):
    ANONYMOUS = auto()
    STRANGER = auto()
    NEIGHBOUR = auto()
    REVOKED_MEMBER = auto()
    SIGNED_OUT_DEVICE = auto()
    MEMBER = auto()
    HOLDER = auto()


RESIDENTS = {Actor.HOLDER, Actor.MEMBER}
OTHER_USERS = {Actor.STRANGER, Actor.NEIGHBOUR, Actor.REVOKED_MEMBER}

# A policy maps each refused actor to its status. Every other actor's request succeeds.
PUBLIC = {}
SIGNED_IN = {Actor.ANONYMOUS: 401, Actor.SIGNED_OUT_DEVICE: 401}
BUILDING = SIGNED_IN | {Actor.STRANGER: 404, Actor.REVOKED_MEMBER: 404}
HOUSEHOLD = BUILDING | {Actor.NEIGHBOUR: 404}
HOLDER_ONLY = HOUSEHOLD | {Actor.MEMBER: 403}
PRIVATE = HOUSEHOLD | {Actor.MEMBER: 404}
ANSWERING_DEVICE = HOUSEHOLD | {Actor.MEMBER: 409}
OPERATOR_ONLY = dict.fromkeys(Actor, 401)
