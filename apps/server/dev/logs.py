import logging

import structlog


def configure_console_logging() -> None:
    """Readable lines with exception messages, which the production logs omit."""
    logging.basicConfig(format="%(levelname)s: %(message)s")
    # The default formatter prints every frame's locals, which blocks the event loop for seconds.
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[structlog.processors.add_log_level, renderer])
