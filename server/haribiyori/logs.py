"""JSON logs on standard error that hold no token, e-mail, coordinates or health text."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# These attributes identify a failure without quoting the values that caused it.
SAFE_EXCEPTION_ATTRIBUTES = ("errno", "sqlstate", "table_name", "column_name", "constraint_name")


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: PostgreSQL, pydantic and SMTP servers quote their input in it."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    for name in SAFE_EXCEPTION_ATTRIBUTES:
        if value := getattr(error, name, None):
            description[name] = value
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


def format_exception(exc_info: ExcInfo) -> dict[str, object]:
    return describe_exception(exc_info[1])


def redact_library_message(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Celery quotes an exception in the arguments of a message, and asyncio in its later lines."""
    record: logging.LogRecord = event["_record"]
    message = str(record.msg) if record.exc_info else event["event"]
    return {**event, "event": message.strip().partition("\n")[0], "logger": record.name}


def exclude_socket_handshake(record: logging.LogRecord) -> bool:
    """Uvicorn logs each WebSocket handshake with its query string."""
    return '"WebSocket %s"' not in str(record.msg)


JSON_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(format_exception),
    structlog.processors.JSONRenderer(default=str),
]


def configure_library_logging(level: int) -> None:
    handler = logging.StreamHandler()
    # At debug level, libraries log socket frames and database rows.
    handler.setLevel(max(level, logging.INFO))
    handler.addFilter(exclude_socket_handshake)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                redact_library_message,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                *JSON_PROCESSORS,
            ]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)

    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Without a handler, Uvicorn turns off its access log, which prints query strings.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
    # These libraries add a plain-text handler to a logger that has no level.
    logging.getLogger("socketio.server").setLevel(logging.ERROR)
    logging.getLogger("engineio.server").setLevel(logging.ERROR)


def configure_logging(level_name: str) -> None:
    level = logging.getLevelNamesMapping()[level_name.upper()]
    structlog.configure(
        processors=JSON_PROCESSORS,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    configure_library_logging(level)
