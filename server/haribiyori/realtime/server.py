import socketio

from haribiyori.settings import get_settings


def create_socket_server() -> socketio.AsyncServer:
    settings = get_settings()
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        # The events of one socket run one at a time, so its messages are stored in order.
        async_handlers=False,
        # The handshake carries a token and no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        client_manager=socketio.AsyncRedisManager(
            str(settings.redis_url), channel=f"{settings.redis_prefix}:socketio"
        ),
    )
