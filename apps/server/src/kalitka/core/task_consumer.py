import kombu
from celery.worker.consumer import Consumer
from kombu.transport.base import StdChannel


class ReconnectingConsumer(Consumer):
    """Keeps a worker running when it loses Redis while it holds a message, such as a retry.

    Celery 5.7.0 closes the channel only after it has discarded the connection. Requeuing the held
    messages then raises AttributeError, and the worker exits.
    """

    task_consumer: kombu.Consumer | None

    def on_connection_error_after_connected(self, exc: Exception) -> None:
        channel = self.task_consumer.channel if self.task_consumer else None
        if self.connection and isinstance(channel, StdChannel):
            self.connection.maybe_close_channel(channel)
        super().on_connection_error_after_connected(exc)
