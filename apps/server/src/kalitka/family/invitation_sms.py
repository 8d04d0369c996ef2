"""The SMS to an invited phone. It is sent after the commit."""

from kalitka.core.database import run_after_commit
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.phones import format_phone
from kalitka.core.task_queue import celery, publish_task
from kalitka.integrations.sms import SmsUnavailableError, send_sms
from kalitka.users.models import User

# The text holds nothing that a user typed, so an invitation cannot carry spam or a link.
INVITATION_TEXT: LocalizedText = {
    Language.EN: "{holder_phone} has shared their intercom with you. "
    "Install the Kalitka app and sign in with your phone number.",
    Language.RU: "{holder_phone} делится с вами доступом к домофону. "
    "Установите приложение «Калитка» и войдите по своему номеру.",
}


def send_invitation(holder: User, phone: str, language: Language) -> None:
    text = INVITATION_TEXT[language].format(holder_phone=format_phone(holder.phone))

    def send_or_enqueue() -> None:
        try:
            send_sms(phone, text)
        except SmsUnavailableError:
            publish_task(resend_invitation, phone, text)

    run_after_commit(send_or_enqueue, is_blocking=True)


@celery.task(autoretry_for=(SmsUnavailableError,), retry_backoff=10, max_retries=8)
def resend_invitation(phone: str, text: str) -> None:
    send_sms(phone, text)
