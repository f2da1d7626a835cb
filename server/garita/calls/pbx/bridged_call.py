import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from http import HTTPStatus

from django.conf import settings

from garita.calls.choices import CallStatus, EndReason
from garita.calls.pbx.causes import get_unanswered_reason
from garita.calls.pbx.client import AriClient, AriEvent, AriResponseError

# Quotes, angle brackets, backslashes and control characters would end the name inside a caller ID.
CALLER_NAME_DELIMITERS = re.compile(r'["<>\\\x00-\x1f]')


@dataclass(frozen=True)
class CallLeg:
    """A phone to ring, and the caller that its display shows."""

    endpoint: str = field(repr=False)
    caller_name: str
    caller_number: str

    @property
    def caller_id(self) -> str:
        return f'"{CALLER_NAME_DELIMITERS.sub("", self.caller_name)}" <{self.caller_number}>'


class BridgedCall:
    """Rings the gate's phone, then the resident's, and joins the two in a bridge."""

    def __init__(self, *, client: AriClient, call_id: str) -> None:
        self.client = client
        self.app_name = f"{call_id}-app"
        self.gate_channel_id = f"{call_id}-gate"
        self.resident_channel_id = f"{call_id}-resident"
        self.bridge_id = f"{call_id}-bridge"

    def run_until_hangup(
        self, *, gate: CallLeg, resident: CallLeg, report_status: Callable[[CallStatus], bool]
    ) -> EndReason:
        """Run the call and return why it ended. `report_status` returns False to cancel the call."""
        idle_timeout = (settings.CALL_MAX_DURATION + settings.CALL_RING_TIMEOUT).total_seconds()
        # Asterisk drops the channels of an application that has no open WebSocket.
        with self.client.subscribe_to_events(app_name=self.app_name, idle_timeout=idle_timeout) as events:
            try:
                return (
                    self._dial_gate(gate, events, report_status)
                    or self._dial_resident(resident, events, report_status)
                    or self._bridge_channels(events, report_status)
                )
            except AriResponseError as error:
                # A request for a channel that has just hung up returns one of these statuses.
                if error.status_code in {HTTPStatus.NOT_FOUND, HTTPStatus.CONFLICT}:
                    return EndReason.CANCELED
                raise
            finally:
                self.delete_resources()

    def delete_resources(self) -> None:
        """Hang up both phones and delete the bridge, all of which outlive the WebSocket."""
        self.client.delete_resource(f"/channels/{self.gate_channel_id}")
        self.client.delete_resource(f"/channels/{self.resident_channel_id}")
        self.client.delete_resource(f"/bridges/{self.bridge_id}")

    def _dial_gate(
        self, gate: CallLeg, events: Iterator[AriEvent], report_status: Callable[[CallStatus], bool]
    ) -> EndReason | None:
        """Return None once the gate's phone is answered."""
        try:
            self._originate_channel(self.gate_channel_id, gate)
        except AriResponseError:
            return EndReason.GATE_UNREACHABLE
        if not report_status(CallStatus.RINGING_GATE):
            return EndReason.CANCELED
        while not matches_event(event := next(events), "StasisStart", self.gate_channel_id):
            if matches_event(event, "ChannelDestroyed", self.gate_channel_id):
                return EndReason.GATE_UNREACHABLE
        return None

    def _dial_resident(
        self, resident: CallLeg, events: Iterator[AriEvent], report_status: Callable[[CallStatus], bool]
    ) -> EndReason | None:
        """Return None once the resident's phone is answered."""
        self.client.send_request("POST", f"/channels/{self.gate_channel_id}/ring")
        try:
            self._originate_channel(self.resident_channel_id, resident)
        except AriResponseError:
            return EndReason.TRUNK_ERROR
        if not report_status(CallStatus.RINGING):
            return EndReason.CANCELED
        has_dial_status = False
        while not matches_event(event := next(events), "StasisStart", self.resident_channel_id):
            if matches_event(event, "Dial", self.resident_channel_id) and event["dialstatus"]:
                has_dial_status = True
            elif matches_event(event, "ChannelDestroyed", self.gate_channel_id):
                return EndReason.CANCELED
            elif matches_event(event, "ChannelDestroyed", self.resident_channel_id):
                return get_unanswered_reason(
                    cause=event["cause"], sip_status=event.get("tech_cause"), has_dial_status=has_dial_status
                )
        return None

    def _bridge_channels(self, events: Iterator[AriEvent], report_status: Callable[[CallStatus], bool]) -> EndReason:
        channel_ids = [self.gate_channel_id, self.resident_channel_id]
        self.client.send_request("DELETE", f"/channels/{self.gate_channel_id}/ring")
        self.client.send_request("POST", f"/bridges/{self.bridge_id}", {"type": "mixing,proxy_media"})
        # A connected line update would show the resident's number on the gate's phone.
        self.client.send_request(
            "POST",
            f"/bridges/{self.bridge_id}/addChannel",
            {"channel": channel_ids, "inhibitConnectedLineUpdates": True},
        )
        if not report_status(CallStatus.CONNECTED):
            return EndReason.CANCELED
        for event in events:
            if matches_event(event, "ChannelDestroyed", *channel_ids):
                break
        return EndReason.COMPLETED

    def _originate_channel(self, channel_id: str, leg: CallLeg) -> None:
        body = {
            "endpoint": leg.endpoint,
            "app": self.app_name,
            "callerId": leg.caller_id,
            "timeout": int(settings.CALL_RING_TIMEOUT.total_seconds()),
            "formats": "ulaw,alaw",
            # Asterisk hangs up by itself if this process dies.
            "variables": {"TIMEOUT(absolute)": str(int(settings.CALL_MAX_DURATION.total_seconds()))},
        }
        self.client.send_request("POST", f"/channels/{channel_id}", body)


def matches_event(event: AriEvent, event_type: str, *channel_ids: str) -> bool:
    channel_key = "peer" if event_type == "Dial" else "channel"
    return event["type"] == event_type and event[channel_key]["id"] in channel_ids
