from dataclasses import dataclass


@dataclass(frozen=True)
class StartedCall:
    """`external_id` identifies the call in the simulator, and `url` in the app API."""

    id: str
    external_id: str

    @property
    def url(self):
        return f"/calls/{self.id}"
