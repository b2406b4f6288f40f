import asyncio
import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

# One core stays free for the event loop during a burst of logins or uploads.
CPU_EXECUTOR = ThreadPoolExecutor(max_workers=max(1, (os.cpu_count() or 1) - 1))


async def run_cpu_bound(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Run `function`, which must release the GIL, outside the event loop."""
    return await asyncio.get_running_loop().run_in_executor(CPU_EXECUTOR, function, *arguments)
