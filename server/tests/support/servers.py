"""Real servers and workers, on loopback ports that the operating system assigns."""

import asyncio
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager

import httpx
import uvicorn

from dev.settings import SERVER_DIRECTORY
from tests.support.processes import build_environment

STARTUP_TIMEOUT_SECONDS = 120


def create_listener():
    """Return a socket that queues connections until a server starts to accept them."""
    return socket.create_server(("127.0.0.1", 0))


def get_base_url(listener):
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


def build_dev_variables(settings):
    """Return the variables with which a dev process shares the test's database and files."""
    return {
        "DATABASE_URL": settings.database_url,
        "LITTLESHELF_DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "LITTLESHELF_CONTENT_DIRECTORY": str(settings.content_directory),
        "LITTLESHELF_DATA_DIRECTORY": str(settings.data_directory),
    }


@contextmanager
def start_module(arguments, variables, **options):
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(**variables),
        **options,
    ) as process:
        try:
            yield
        finally:
            process.terminate()


def start_worker_process(**variables):
    return start_module(["celery", "--app", "dev.worker", "worker", "--beat"], variables)


@asynccontextmanager
async def start_api_process(app_path, **variables):
    """Run `app_path` in a Uvicorn process, and yield a client for it."""
    with create_listener() as listener:
        base_url = get_base_url(listener)
        arguments = ["uvicorn", app_path, "--fd", str(listener.fileno())]
        with start_module(arguments, variables, pass_fds=[listener.fileno()]):
            # With only the process listening, requests fail at once if it crashes.
            listener.close()
            async with httpx.AsyncClient(
                base_url=base_url, timeout=STARTUP_TIMEOUT_SECONDS
            ) as client:
                yield client


@asynccontextmanager
async def serve_app(app, **uvicorn_options):
    """Serve `app` from the current event loop, and yield its base URL."""
    with create_listener() as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, **uvicorn_options))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield get_base_url(listener)
        finally:
            server.should_exit = True
            await task
