from garita.calls.choices import EndReason

# Q.850 hang-up causes.
NORMAL_CLEARING = 16
USER_BUSY = 17
NO_USER_RESPONDING = 18
NO_ANSWER = 19
SUBSCRIBER_ABSENT = 20
CALL_REJECTED = 21

SIP_AUTHENTICATION_STATUSES = {401, 403, 407}


def get_unanswered_reason(*, cause: int, sip_status: int | None, has_dial_status: bool) -> EndReason:
    """Return why the resident's channel was destroyed before it was answered.

    `cause` alone is ambiguous: a trunk that never responds also gives `NO_ANSWER`, and a trunk that refuses the PBX's
    credentials also gives `CALL_REJECTED`.
    """
    if not has_dial_status or sip_status in SIP_AUTHENTICATION_STATUSES:
        return EndReason.TRUNK_ERROR
    if cause == USER_BUSY:
        return EndReason.BUSY
    if cause == CALL_REJECTED:
        return EndReason.DECLINED
    if cause in {NORMAL_CLEARING, NO_USER_RESPONDING, NO_ANSWER, SUBSCRIBER_ABSENT}:
        return EndReason.NOT_ANSWERED
    return EndReason.TRUNK_ERROR
