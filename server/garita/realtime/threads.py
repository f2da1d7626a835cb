import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

from django.db import close_old_connections

# The database pool has this many connections beyond those of the request threads.
SOCKET_THREAD_COUNT = 2

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

executor = ThreadPoolExecutor(SOCKET_THREAD_COUNT, thread_name_prefix="socket")


async def run_in_thread(function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
    """Run ORM code off the event loop, then return its database connection to the pool."""

    def run_function() -> ResultT:
        try:
            return function(*arguments)
        finally:
            close_old_connections()

    return await asyncio.get_running_loop().run_in_executor(executor, run_function)
