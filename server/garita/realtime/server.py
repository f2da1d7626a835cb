import socketio

sio = socketio.AsyncServer(async_mode="asgi", transports=["websocket"])
