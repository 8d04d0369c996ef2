"""Each operator's demo building."""

from dataclasses import dataclass

from dev.simulator.schemas import LanguageCode
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import CameraGroup, DoorKind

TIME_ZONE = "Europe/Moscow"
RETENTION_DAYS = 7

Translations = dict[LanguageCode, str]


@dataclass(frozen=True)
class DoorTemplate:
    names: Translations
    kind: DoorKind
    is_barrier: bool = False


@dataclass(frozen=True)
class CameraTemplate:
    names: Translations
    stream_path: str
    group: CameraGroup = CameraGroup.YARD
    online: bool = True


@dataclass(frozen=True)
class BuildingTemplate:
    """A camera covers the door that has the same key."""

    labels: Translations
    streets: Translations
    first_flat_number: int
    doors: dict[str, DoorTemplate]
    cameras: dict[str, CameraTemplate]


BARRIER = DoorTemplate({"en": "Barrier", "ru": "Шлагбаум"}, DoorKind.GATE, is_barrier=True)
BARRIER_CAMERA = CameraTemplate(BARRIER.names, "barrier")
FLOOR_CAMERA = CameraTemplate({"en": "Floor 7", "ru": "7 этаж"}, "landing", CameraGroup.FLOOR)

BUILDINGS = {
    OperatorId.OP_A: BuildingTemplate(
        labels={"en": "Home", "ru": "Дом"},
        streets={"en": "Lesnaya 12", "ru": "Лесная, 12"},
        first_flat_number=48,
        doors={
            "entrance": DoorTemplate({"en": "Entrance 2", "ru": "Подъезд 2"}, DoorKind.ENTRANCE),
            "gate": DoorTemplate({"en": "Yard gate", "ru": "Калитка"}, DoorKind.GATE),
            "barrier": BARRIER,
        },
        cameras={
            "playground": CameraTemplate({"en": "Playground", "ru": "Площадка"}, "yard"),
            "parking": CameraTemplate({"en": "Parking", "ru": "Парковка"}, "parking"),
            "barrier": BARRIER_CAMERA,
            "entrance": CameraTemplate({"en": "Porch", "ru": "Крыльцо"}, "entrance"),
            "floor": FLOOR_CAMERA,
            "lobby": CameraTemplate(
                {"en": "Lobby", "ru": "Холл"}, "landing", CameraGroup.FLOOR, online=False
            ),
            "living-room": CameraTemplate(
                {"en": "Living room", "ru": "Гостиная"}, "living-room", CameraGroup.PERSONAL
            ),
        },
    ),
    OperatorId.OP_B: BuildingTemplate(
        labels={"en": "Parents", "ru": "Родители"},
        streets={"en": "Sadovaya 5", "ru": "Садовая, 5"},
        first_flat_number=17,
        doors={
            "entrance": DoorTemplate({"en": "Entrance 1", "ru": "Подъезд 1"}, DoorKind.ENTRANCE),
            "barrier": BARRIER,
        },
        cameras={
            "barrier": BARRIER_CAMERA,
            "yard": CameraTemplate({"en": "Yard", "ru": "Двор"}, "yard"),
            "entrance": CameraTemplate({"en": "Front door", "ru": "Вход"}, "entrance"),
            "floor": FLOOR_CAMERA,
        },
    ),
}
