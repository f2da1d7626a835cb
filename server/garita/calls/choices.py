from django.db import models
from django.utils.translation import gettext_lazy as _


class CallStatus(models.TextChoices):
    """A call only moves forward through these statuses, skipping those that its channel does not use."""

    DIALING = "dialing", _("Dialing")
    RINGING_GATE = "ringing_gate", _("Ringing the gate")
    RINGING = "ringing", _("Ringing")
    CONNECTING = "connecting", _("Connecting")
    CONNECTED = "connected", _("In call")
    AWAITING_OUTCOME = "awaiting_outcome", _("Awaiting outcome")
    ENDED = "ended", _("Call ended")


class CallOutcome(models.TextChoices):
    ANSWERED = "answered", _("Answered")
    NO_ANSWER = "no_answer", _("No answer")
    FAILED = "failed", _("Call failed")


class EndReason(models.TextChoices):
    COMPLETED = "completed", _("The resident answered")
    NOT_ANSWERED = "not_answered", _("The resident did not answer")
    DECLINED = "declined", _("The resident declined")
    BUSY = "busy", _("The resident was on another call")
    CANCELED = "canceled", _("The guard hung up before an answer")
    PORTAL_CLOSED = "portal_closed", _("The resident's portal was closed")
    GATE_UNREACHABLE = "gate_unreachable", _("The gate's phone did not answer")
    TRUNK_ERROR = "trunk_error", _("The phone provider did not complete the call")
    PBX_ERROR = "pbx_error", _("The phone system did not respond")
    CONNECTION_ERROR = "connection_error", _("The call did not connect")
    NOT_REPORTED = "not_reported", _("The guard reported no outcome")


OUTCOME_BY_END_REASON = {
    EndReason.COMPLETED: CallOutcome.ANSWERED,
    EndReason.NOT_ANSWERED: CallOutcome.NO_ANSWER,
    EndReason.DECLINED: CallOutcome.NO_ANSWER,
    EndReason.BUSY: CallOutcome.NO_ANSWER,
    EndReason.CANCELED: CallOutcome.NO_ANSWER,
    EndReason.PORTAL_CLOSED: CallOutcome.NO_ANSWER,
    EndReason.GATE_UNREACHABLE: CallOutcome.FAILED,
    EndReason.TRUNK_ERROR: CallOutcome.FAILED,
    EndReason.PBX_ERROR: CallOutcome.FAILED,
    EndReason.CONNECTION_ERROR: CallOutcome.FAILED,
    EndReason.NOT_REPORTED: CallOutcome.FAILED,
}
