from sqlalchemy import select

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.core.database import db
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.phones import format_phone
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert

JOINED_TITLE: LocalizedText = {
    Language.EN: "New family member",
    Language.RU: "Новый член семьи",
}
JOINED_BODY: LocalizedText = {
    Language.EN: "{phone} can now open doors and answer calls",
    Language.RU: "{phone} теперь может открывать двери и отвечать на звонки",
}


def send_joined_alert(account: OperatorAccount, phone: str) -> None:
    address_id = db.session.scalar(
        select(Address.id).filter_by(account_id=account.id).order_by(Address.external_id)
    )
    if address_id is None:
        return
    formatted_phone = format_phone(phone)
    alert = Alert(
        type=AlertType.FAMILY_JOINED,
        channel=AlertChannel.ACCESS,
        title=JOINED_TITLE,
        body={
            language: text.format(phone=formatted_phone) for language, text in JOINED_BODY.items()
        },
        data={"addressId": address_id},
    )
    send_alert(alert, [account.user_id])
