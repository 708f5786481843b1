"""Runs the reminder job on the release's services, once for each time read from standard input."""

import asyncio
import sys
from dataclasses import replace
from datetime import datetime

from holt.app import create_app
from holt.database import create_database_engine, create_session_factory
from holt.main import create_services
from holt.production_settings import ProductionSettings
from holt.reminders.job import send_due_reminders
from tests.support.clock import FakeClock


async def main() -> None:
    settings = ProductionSettings(_env_file=None)
    clock = FakeClock()
    services = create_services(settings, create_session_factory(create_database_engine(settings)))
    app = create_app(settings, replace(services, clock=clock))
    for line in sys.stdin:
        clock.now = datetime.fromisoformat(line.strip())
        await send_due_reminders(app.state.context)
        print("done", flush=True)


if __name__ == "__main__":
    asyncio.run(main())
