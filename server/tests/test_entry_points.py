from sqlalchemy import NullPool, create_engine, text

from dev.sample_family import load_sample_family
from tests.support.callers import sign_in
from tests.support.processes import reserve_closed_port, run_module


def test_release_api_refuses_to_start_without_secrets_and_client_ids():
    result = run_module("littleshelf.release.api")

    assert result.returncode == 1
    for setting_name in ("session_secret", "apple_services_id", "google_client_id"):
        assert setting_name in result.stderr


def test_prepare_database_creates_a_database_with_the_sample_family(unused_database_url):
    result = run_module("dev.prepare_database", "--reset", DATABASE_URL=unused_database_url)

    assert result.returncode == 0, result.stderr
    with create_engine(unused_database_url, poolclass=NullPool).connect() as connection:
        assert set(connection.scalars(text("SELECT name FROM children"))) == {"Mira", "Theo"}


def test_prepare_database_reports_an_unreachable_server_in_one_line():
    with reserve_closed_port() as port:
        result = run_module(
            "dev.prepare_database", DATABASE_URL=f"postgresql://ana:password@127.0.0.1:{port}/db"
        )

    [line] = result.stderr.splitlines()
    assert line.startswith(
        f"Cannot connect to PostgreSQL at postgresql://ana:***@127.0.0.1:{port}/db"
    )


async def test_sample_family_is_loaded_once(settings, client):
    await load_sample_family(settings)
    await load_sample_family(settings)

    grandparent = await sign_in(client, subject="sample-grandparent")

    assert len(await grandparent.list_records("child")) == 2


async def test_dev_api_lets_the_preview_read_its_headers(owner):
    response = await owner.get("/catalog", headers={"Origin": "http://127.0.0.1:8082"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://127.0.0.1:8082"
    assert "ETag" in response.headers["Access-Control-Expose-Headers"]
