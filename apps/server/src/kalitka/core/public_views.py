"""Every view requires an access token unless it is registered here."""

from collections.abc import Callable
from typing import TypeVar

View = TypeVar("View", bound=Callable[..., object])

public_views: set[Callable[..., object]] = set()


def allow_anonymous(view: View) -> View:
    public_views.add(view)
    return view
