"""Runs the cases against the model that ASSISTANT_BASE_URL and ASSISTANT_MODEL name."""

import argparse
import asyncio
import sys

from evals.case import load_cases
from evals.runner import run_case
from holt.assistant.model_settings import ModelSettings, create_model_client


async def run_cases(name_filter: str) -> int:
    assistant = create_model_client(ModelSettings())
    cases = [case for case in load_cases() if name_filter in case.name]
    failed_count = 0
    for case in cases:
        failures = await run_case(assistant, case)
        failed_count += bool(failures)
        print(f"FAIL {case.name}: {'; '.join(failures)}" if failures else f"pass {case.name}")
    print(f"{len(cases) - failed_count} passed, {failed_count} failed")
    return 1 if failed_count or not cases else 0


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m evals", description=__doc__)
    parser.add_argument("filter", nargs="?", default="", help="run cases whose name contains this")
    sys.exit(asyncio.run(run_cases(parser.parse_args().filter)))
