from collections.abc import Iterator

import structlog
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from kalitka.core.database import db, rollback_transaction
from kalitka.core.settings import OperatorId
from kalitka.credentials.models import IS_UNCONFIRMED, Credential

logger = structlog.get_logger()


class UnconfirmedCredentialCollector(Collector):
    """Queries at each scrape: a value that a task sets would freeze when the workers stop."""

    def collect(self) -> Iterator[GaugeMetricFamily]:
        gauge = GaugeMetricFamily(
            "kalitka_unconfirmed_credentials",
            "Credentials whose latest version the operator has not confirmed.",
            labels=["operator"],
        )
        try:
            for operator in OperatorId:
                gauge.add_metric([operator], _count_unconfirmed_credentials(operator))
        except SQLAlchemyError as error:
            # The other metrics are needed most during a database outage.
            logger.warning("credential_count_unavailable", error=repr(error))
            rollback_transaction()
        else:
            yield gauge


def _count_unconfirmed_credentials(operator: OperatorId) -> int:
    statement = select(func.count()).where(Credential.operator == operator, IS_UNCONFIRMED)
    return db.session.scalars(statement).one()
