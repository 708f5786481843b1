import signal

from holt.http_server import create_http_server


async def test_second_interrupt_does_not_abort_the_shutdown(app, context):
    server = create_http_server(app, context.settings)

    server.handle_exit(signal.SIGINT, None)
    server.handle_exit(signal.SIGINT, None)

    assert (server.should_exit, server.force_exit) == (True, False)
