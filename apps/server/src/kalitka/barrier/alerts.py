from datetime import timedelta
from uuid import UUID

from kalitka.authorization.recipients import select_resident_ids
from kalitka.barrier.models import BarrierEvent, BarrierSource
from kalitka.core.clock import get_current_time
from kalitka.core.localization import Language, LocalizedText
from kalitka.integrations.operator.schemas import BarrierDirection
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert

# An operator delivers its backlog after an outage, and those passages need no alert.
MAX_EVENT_AGE = timedelta(minutes=10)

DENIAL_TITLE: LocalizedText = {
    Language.EN: "The barrier did not open",
    Language.RU: "Шлагбаум не открылся",
}
PASSAGE_TITLES: dict[tuple[BarrierSource, BarrierDirection], LocalizedText] = {
    (BarrierSource.RESIDENT, BarrierDirection.IN): {
        Language.EN: "Your vehicle drove in",
        Language.RU: "Ваш автомобиль въехал",
    },
    (BarrierSource.RESIDENT, BarrierDirection.OUT): {
        Language.EN: "Your vehicle drove out",
        Language.RU: "Ваш автомобиль выехал",
    },
    (BarrierSource.GUEST, BarrierDirection.IN): {
        Language.EN: "Your guest drove in",
        Language.RU: "Автомобиль гостя въехал",
    },
    (BarrierSource.GUEST, BarrierDirection.OUT): {
        Language.EN: "Your guest drove out",
        Language.RU: "Автомобиль гостя выехал",
    },
}


def send_barrier_alert(address_id: UUID, event: BarrierEvent) -> None:
    if get_current_time() - event.at > MAX_EVENT_AGE:
        return
    is_denied = event.source is BarrierSource.DENIED
    alert = Alert(
        type=AlertType.BARRIER_EVENT,
        channel=AlertChannel.BARRIER,
        title=DENIAL_TITLE if is_denied else PASSAGE_TITLES[event.source, event.direction],
        body=" · ".join(text for text in (event.label, event.plate) if text),
        data={"addressId": address_id},
    )
    send_alert(alert, select_resident_ids([address_id]))
