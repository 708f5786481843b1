import sys

from tests.support.processes import run_program

FAILING_PROGRAM = """
import logging, structlog
from holt.logs import configure_logging

configure_logging("info")
try:
    int("board" + " text")
except ValueError as error:
    structlog.get_logger().error("own_event", exc_info=error)
    logging.getLogger("library").exception("library_event")
"""


async def test_exception_is_logged_by_type_without_message():
    _, output = await run_program(sys.executable, "-c", FAILING_PROGRAM)

    assert output.count('"type": "ValueError"') == 2
    assert "board text" not in output
