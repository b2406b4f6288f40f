"""Follows the backup and restore commands of docs/deployment.md."""

import shutil
from types import SimpleNamespace

import pytest

from haribiyori.models import metadata
from tests.faults.support.deployment import create_client, log_in_patient
from tests.faults.support.servers import find_postgres_program
from tests.support.clients import build_image, read_items
from tests.support.processes import ApiProcess, assert_success, run_module, run_program
from tests.support.sample_data import create_sample_data

ARTICLE_TEXT = """\
---
slug: posture
language: ja
title: 姿勢
category: prevention
supervisor: Test Supervisor
minutes: 3
cover: posture.jpg
---

![姿勢](posture.jpg)
"""


async def publish_article(deployment, directory):
    (directory / "posture.jpg").write_bytes(build_image())
    article_file = directory / "posture.md"
    article_file.write_text(ARTICLE_TEXT)
    assert_success(
        await run_module(deployment.environment, "haribiyori", "publish-article", article_file)
    )


async def read_tables(postgres, database_name):
    async with postgres.open_connection(database_name) as connection:
        return {
            name: await connection.fetch(f"SELECT row::text FROM {name} AS row ORDER BY 1")
            for name in metadata.tables
        }


@pytest.fixture(scope="module")
async def source(running_deployment, tmp_path_factory):
    deployment = running_deployment
    clinic = await deployment.create_clinic()
    patient = await deployment.create_patient()
    await deployment.verify_email(patient)
    sample_ids = await create_sample_data(patient, clinic)
    await patient.post("/auth/reset", json={"email": patient.email})
    await publish_article(deployment, tmp_path_factory.mktemp("article"))
    tables = await read_tables(deployment.postgres, "postgres")
    return SimpleNamespace(patient=patient, clinic=clinic, sample_ids=sample_ids, tables=tables)


@pytest.fixture(scope="module")
async def restored(running_deployment, source, tmp_path_factory):
    postgres = running_deployment.postgres
    directory = tmp_path_factory.mktemp("backup")
    dump_file = directory / "haribiyori.dump"
    database_url = postgres.build_url("restored")
    await postgres.fetch_column("CREATE DATABASE restored")
    for program, *arguments in [
        ("pg_dump", "--format=custom", f"--file={dump_file}", postgres.build_url()),
        ("pg_restore", "--no-owner", "--exit-on-error", f"--dbname={database_url}", dump_file),
    ]:
        assert_success(await run_program(find_postgres_program(program), *arguments))
    media_directory = shutil.copytree(running_deployment.media_directory, directory / "media")
    environment = running_deployment.environment | {
        "DATABASE_URL": database_url,
        "MEDIA_STORE_URL": media_directory.as_uri(),
    }
    async with ApiProcess(environment) as api:
        yield SimpleNamespace(api=api, tables=await read_tables(postgres, "restored"))


def test_source_has_rows_in_every_table(source):
    assert [name for name, rows in source.tables.items() if not rows] == []


def test_restore_keeps_every_row(source, restored):
    assert restored.tables == source.tables


async def test_restored_server_searches_by_text_and_distance(deployment, restored):
    url = "/clinics?q=ebisu&lat=35.6&lng=139.7"
    expected_cards = read_items(await create_client(deployment.api).get(url))

    cards = read_items(await create_client(restored.api).get(url))

    assert cards == expected_cards != []


async def test_restored_server_serves_private_photo_to_earlier_token(source, restored):
    path = f"/media/{source.sample_ids['/media']}"
    expected_content = (await source.patient.get(path)).content

    response = await source.patient.get(restored.api.url + path)

    assert (response.status_code, response.content) == (200, expected_content)


async def test_restored_server_takes_a_booking(source, restored):
    patient = await log_in_patient(restored.api, source.patient.email)
    [open_slot] = read_items(await patient.get(f"/clinics/{source.clinic.id}/slots"))

    response = await patient.book_slot(open_slot, source.clinic.menu)

    assert response.status_code == 201
