"""The SMS to an invited phone and the alert to the holder. Both are sent after the commit."""

import phonenumbers
from sqlalchemy import select

from kalitka.accounts.models import OperatorAccount
from kalitka.addresses.models import Address
from kalitka.core.database import db, run_after_commit
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.task_queue import celery, publish_task
from kalitka.integrations.sms import SmsUnavailableError, send_sms
from kalitka.notifications.alerts import Alert, AlertChannel, AlertType, send_alert
from kalitka.users.models import User

# The text holds nothing that a user typed, so an invitation cannot carry spam or a link.
INVITATION_TEXT: LocalizedText = {
    Language.EN: "{holder_phone} has shared their intercom with you. "
    "Install the Kalitka app and sign in with your phone number.",
    Language.RU: "{holder_phone} делится с вами доступом к домофону. "
    "Установите приложение «Калитка» и войдите по своему номеру.",
}
JOINED_TITLE: LocalizedText = {
    Language.EN: "New family member",
    Language.RU: "Новый участник семьи",
}
JOINED_BODY: LocalizedText = {
    Language.EN: "{member} can now open doors and answer calls",
    Language.RU: "{member} теперь может открывать двери и отвечать на звонки",
}


def send_invitation(holder: User, phone: str, language: Language) -> None:
    text = INVITATION_TEXT[language].format(holder_phone=_format_phone(holder.phone))

    def send_or_enqueue() -> None:
        try:
            send_sms(phone, text)
        except SmsUnavailableError:
            publish_task(resend_invitation, phone, text)

    run_after_commit(send_or_enqueue, is_blocking=True)


@celery.task(autoretry_for=(SmsUnavailableError,), retry_backoff=10, max_retries=8)
def resend_invitation(phone: str, text: str) -> None:
    send_sms(phone, text)


def send_joined_alert(account: OperatorAccount, member: User) -> None:
    address_id = db.session.scalar(
        select(Address.id).filter_by(account_id=account.id).order_by(Address.external_id)
    )
    if address_id is None:
        return
    name = member.name or _format_phone(member.phone)
    alert = Alert(
        type=AlertType.FAMILY_JOINED,
        channel=AlertChannel.ACCESS,
        title=JOINED_TITLE,
        body={language: text.format(member=name) for language, text in JOINED_BODY.items()},
        data={"addressId": address_id},
    )
    send_alert(alert, [account.user_id])


def _format_phone(phone: str) -> str:
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
