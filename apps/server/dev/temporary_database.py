"""Prints the address of an empty database, and drops it when standard input closes."""

import asyncio
import sys

import click

from dev.databases import create_temporary_database


async def hold_database() -> None:
    async with create_temporary_database() as database_url:
        click.echo(database_url)
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(hold_database())
