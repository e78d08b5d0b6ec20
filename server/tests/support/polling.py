import asyncio

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_result, timeout_seconds=60):
    """Await `get_result()` repeatedly, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
