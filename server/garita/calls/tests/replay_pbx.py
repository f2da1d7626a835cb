"""Replays calls that were recorded against a real Asterisk, over HTTP and a WebSocket."""

import asyncio
import json
from pathlib import Path
from threading import Thread

from aiohttp import web

RECORDINGS_DIRECTORY = Path(__file__).parent / "recordings"
RECORDING_NAMES = sorted(path.stem for path in RECORDINGS_DIRECTORY.glob("*.json"))
# Basic authentication of "garita" with the password "ari-secret".
AUTHORIZATION = "Basic Z2FyaXRhOmFyaS1zZWNyZXQ="
CLEANUP_REQUESTS = ["DELETE /channels/call-gate", "DELETE /channels/call-resident", "DELETE /bridges/call-bridge"]


def load_recording(name):
    return json.loads((RECORDINGS_DIRECTORY / f"{name}.json").read_text())


class ReplayPbx:
    """Answers each request as `recording` does, and sends the events that followed it. Other requests get a 404.

    Recordings use "call" as the call's id, and so do `requests` and `bodies`.
    """

    def __init__(self):
        self.recording = load_recording("answered")
        self.requests = []
        self.bodies = {}
        self.loop = asyncio.new_event_loop()
        self.thread = Thread(target=self.loop.run_forever)

    def __enter__(self):
        application = web.Application()
        application.add_routes(
            [
                web.get("/ari/events", self.stream_events),
                web.route("*", "/ari/{kind}/{call_id:.+}-{rest:.+}", self.replay_exchange),
            ]
        )
        self.runner = web.AppRunner(application, access_log=None)
        self.loop.run_until_complete(self.runner.setup())
        self.loop.run_until_complete(web.TCPSite(self.runner, "127.0.0.1", 0).start())
        self.url = f"http://127.0.0.1:{self.runner.addresses[0][1]}"
        self.thread.start()
        return self

    def __exit__(self, *exception_info):
        self.stop_serving()
        self.loop.call_soon_threadsafe(self.loop.stop)
        self.thread.join()
        self.loop.close()

    def stop_serving(self):
        asyncio.run_coroutine_threadsafe(self.runner.cleanup(), self.loop).result()

    def close_event_socket(self):
        asyncio.run_coroutine_threadsafe(self.event_socket.close(), self.loop).result()

    def find_exchange(self, request_line):
        return next((exchange for exchange in self.recording["exchanges"] if exchange["request"] == request_line), None)

    async def stream_events(self, request):
        if request.headers.get("Authorization") != AUTHORIZATION:
            raise web.HTTPUnauthorized
        event_socket = self.event_socket = web.WebSocketResponse()
        await event_socket.prepare(request)
        await event_socket.receive()
        return event_socket

    async def replay_exchange(self, request):
        if request.headers.get("Authorization") != AUTHORIZATION:
            raise web.HTTPUnauthorized
        call_id = request.match_info["call_id"]
        request_line = f"{request.method} {request.path.removeprefix('/ari').replace(call_id, 'call')}"
        self.requests.append(request_line)
        if request.can_read_body:
            self.bodies[request_line] = json.loads((await request.text()).replace(call_id, "call"))
        exchange = self.find_exchange(request_line) or {"status": 404, "events": []}
        for event in exchange["events"]:
            await self.event_socket.send_str(json.dumps(event).replace('"call-', f'"{call_id}-'))
        return web.Response(status=exchange["status"])
