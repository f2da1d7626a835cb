"""A stand-in PBX that speaks the part of Asterisk's ARI that phone calls use. It carries no audio.

The gate's phone always answers. The last digit of the resident's number selects what their phone does:
7 is busy, 8 rings unanswered, 9 is refused by the trunk, and any other answers and later hangs up.
"""

import asyncio
from dataclasses import dataclass, field
from typing import Any

from aiohttp import web
from django.conf import settings

ANSWER_DELAY_SECONDS = 2
UNANSWERED_RING_SECONDS = 6
CONVERSATION_SECONDS = 30


@dataclass
class Channel:
    id: str
    endpoint: str
    event_socket: web.WebSocketResponse
    simulation: asyncio.Task[None] = field(init=False)

    async def send_event(self, event_type: str, **fields: Any) -> None:
        channel_key = "peer" if event_type == "Dial" else "channel"
        if not self.event_socket.closed:
            await self.event_socket.send_json({"type": event_type, channel_key: {"id": self.id}, **fields})

    async def send_dial_status(self, dial_status: str) -> None:
        await self.send_event("Dial", dialstatus=dial_status, dialstring=self.endpoint.removeprefix("PJSIP/"))

    async def destroy(self, **causes: int) -> None:
        del channels[self.id]
        await self.send_event("ChannelDestroyed", **causes)


routes = web.RouteTableDef()
event_sockets: dict[str, web.WebSocketResponse] = {}
channels: dict[str, Channel] = {}
bridge_ids: set[str] = set()


async def simulate_answer(channel: Channel) -> None:
    await channel.send_dial_status("RINGING")
    await asyncio.sleep(ANSWER_DELAY_SECONDS)
    await channel.send_dial_status("ANSWER")
    await channel.send_event("StasisStart")


async def simulate_phone(channel: Channel) -> None:
    await channel.send_dial_status("")
    destination, _, trunk = channel.endpoint.partition("@")
    if not trunk:
        await simulate_answer(channel)
    elif destination.endswith("7"):
        await channel.send_dial_status("BUSY")
        await channel.destroy(cause=17, tech_cause=486)
    elif destination.endswith("8"):
        await channel.send_dial_status("RINGING")
        await asyncio.sleep(UNANSWERED_RING_SECONDS)
        await channel.destroy(cause=19, tech_cause=480)
    elif destination.endswith("9"):
        await channel.send_dial_status("CONGESTION")
        await channel.destroy(cause=34, tech_cause=503)
    else:
        await simulate_answer(channel)
        await asyncio.sleep(CONVERSATION_SECONDS)
        await channel.destroy(cause=16)


def get_channel(request: web.Request) -> Channel:
    if request.match_info["id"] not in channels:
        raise web.HTTPNotFound
    return channels[request.match_info["id"]]


def get_bridge_id(request: web.Request) -> str:
    if request.match_info["id"] not in bridge_ids:
        raise web.HTTPNotFound
    return request.match_info["id"]


@routes.get("/ari/events")
async def stream_events(request: web.Request) -> web.WebSocketResponse:
    event_socket = event_sockets[request.query["app"]] = web.WebSocketResponse()
    await event_socket.prepare(request)
    # An ARI client sends nothing but the closing frame.
    await event_socket.receive()
    del event_sockets[request.query["app"]]
    return event_socket


@routes.post("/ari/channels/{id}")
async def originate_channel(request: web.Request) -> web.Response:
    body = await request.json()
    channel = Channel(request.match_info["id"], body["endpoint"], event_sockets[body["app"]])
    channels[channel.id] = channel
    channel.simulation = asyncio.create_task(simulate_phone(channel))
    return web.json_response({"id": channel.id, "state": "Down"})


@routes.delete("/ari/channels/{id}")
async def delete_channel(request: web.Request) -> web.Response:
    channel = get_channel(request)
    channel.simulation.cancel()
    await channel.destroy(cause=16)
    return web.Response(status=204)


@routes.post("/ari/channels/{id}/ring")
@routes.delete("/ari/channels/{id}/ring")
async def set_ring_indication(request: web.Request) -> web.Response:
    get_channel(request)
    return web.Response(status=204)


@routes.post("/ari/bridges/{id}")
async def create_bridge(request: web.Request) -> web.Response:
    bridge_ids.add(request.match_info["id"])
    return web.json_response({"id": request.match_info["id"]})


@routes.post("/ari/bridges/{id}/addChannel")
async def add_channels(request: web.Request) -> web.Response:
    get_bridge_id(request)
    return web.Response(status=204)


@routes.delete("/ari/bridges/{id}")
async def delete_bridge(request: web.Request) -> web.Response:
    bridge_ids.remove(get_bridge_id(request))
    return web.Response(status=204)


if __name__ == "__main__":
    application = web.Application()
    application.add_routes(routes)
    web.run_app(application, host="127.0.0.1", port=settings.PBX_PORT, print=None)
