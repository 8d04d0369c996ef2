"""Failures of an operator API call."""


class OperatorError(Exception):
    """Base class of every error that `OperatorClient` raises."""


class OperatorUnavailableError(OperatorError):
    """The request had no effect: it was never sent, or the operator refused to process it."""


class OperatorReplyError(OperatorError):
    """The request was sent and its reply was lost or malformed, so its effect is unknown."""


class OperatorRejectedError(OperatorError):
    """The operator rejected the request body, such as an SDP offer that it cannot answer."""


class WrongCredentialsError(OperatorError):
    """The contract's password or SMS code is wrong."""


class ContractNotFoundError(OperatorError):
    """The contract does not exist or is terminated."""


class OperatorResourceNotFoundError(OperatorError):
    """The operator has no such door, camera or face."""


class PanelUnreachableError(OperatorError):
    """The panel, barrier or camera did not respond in time; the request had no effect."""


class PanelBusyError(OperatorError):
    """The panel is armed for another face enrolment."""


class CallGoneError(OperatorError):
    """The call has ended or never existed."""
