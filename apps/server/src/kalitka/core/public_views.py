"""Every view requires an access token unless it is registered here."""

from collections.abc import Callable
from typing import TypeVar

ViewT = TypeVar("ViewT", bound=Callable[..., object])

public_views: set[Callable[..., object]] = set()


def allow_anonymous(view: ViewT) -> ViewT:
    public_views.add(view)
    return view
