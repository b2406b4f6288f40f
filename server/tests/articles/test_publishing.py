import asyncio
import json

import pytest
from typer.testing import CliRunner

from haribiyori.__main__ import cli
from haribiyori.errors import NotFoundError
from tests.support.clients import build_image, read_error, read_items, read_json

ENGLISH = {"language: ja": "language: en", "肩こりの3分ケア": "Shoulders"}
SLEEP = {"stiff-shoulders": "sleep", "relief": "prevention", "肩こりの3分ケア": "睡眠"}


async def run_command(*arguments):
    return await asyncio.to_thread(
        CliRunner().invoke, cli, list(map(str, arguments)), catch_exceptions=False
    )


@pytest.fixture
def publish_article(client, write_article):
    async def publish_and_fetch(replacements=()):
        result = await run_command("publish-article", write_article(replacements))
        return read_json(await client.get(f"/articles/{json.loads(result.stdout)['id']}"))

    return publish_and_fetch


@pytest.fixture
async def article(publish_article):
    return await publish_article()


@pytest.fixture
def list_titles(client):
    async def fetch_titles(**query):
        return [item["title"] for item in read_items(await client.get("/articles", params=query))]

    return fetch_titles


async def test_guest_reads_front_matter_fields(article):
    expected_fields = {"title": "肩こりの3分ケア", "supervisor": "Test Supervisor", "minutes": 3}

    assert article.items() >= expected_fields.items()


async def test_body_excludes_front_matter(article):
    assert article["bodyMarkdown"].startswith("## 手順\n\n1. 肩を上げます。")


async def test_images_are_public(client, article):
    content_types = {
        image["source"]: (await client.get(image["media"]["url"])).headers["Content-Type"]
        for image in article["imageDetails"]
    }

    assert content_types == {"cover.jpg": "image/jpeg", "%E5%A7%BF%E5%8B%A2.png": "image/png"}


async def test_images_lists_url_of_each_image(article):
    assert article["images"] == [image["media"]["url"] for image in article["imageDetails"]]


async def test_cover_is_optional(publish_article):
    article = await publish_article({"cover: cover.jpg\n": ""})

    assert article["cover"] is None


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["睡眠", "Shoulders", "肩こりの3分ケア"]),
        ({"language": "en"}, ["Shoulders"]),
        ({"language": "ja", "category": "relief"}, ["肩こりの3分ケア"]),
    ],
)
async def test_list_filters_latest_first(write_article, list_titles, query, expected_titles):
    paths = write_article(), write_article(ENGLISH, name="en.md"), write_article(SLEEP, name="b.md")

    await run_command("publish-article", *paths)

    assert await list_titles(**query) == expected_titles


async def test_update_changes_only_edited_field(article, publish_article):
    updated_article = await publish_article({"肩こりの3分ケア": "新しい題"})

    assert updated_article == article | {"title": "新しい題"}


async def test_update_replaces_edited_image(article, publish_article, article_directory):
    (article_directory / "cover.jpg").write_bytes(build_image(size=(100, 50)))

    assert (await publish_article())["cover"]["width"] == 100


async def test_update_stops_serving_removed_image(patient, article, publish_article):
    await publish_article({"cover: cover.jpg\n": ""})

    assert read_error(await patient.get(article["cover"]["url"])) == (404, "not_found")


async def test_faulty_file_is_reported_with_its_field(app, write_article):
    path = write_article({"relief": "beauty"})

    result = await run_command("publish-article", path)

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: {path}: category: ")


async def test_faulty_file_stops_all_files(write_article, list_titles):
    faulty_path = write_article(SLEEP | {"cover.jpg": "missing.jpg"}, name="faulty.md")

    await run_command("publish-article", write_article(), faulty_path)

    assert await list_titles() == []


async def test_two_files_cannot_share_slug_and_language(app, write_article):
    result = await run_command("publish-article", write_article(), write_article(name="copy.md"))

    assert "copy.md: slug: an earlier file" in result.stderr


async def test_withdrawn_article_is_not_found(client, article):
    await run_command("withdraw-article", "stiff-shoulders")

    assert read_error(await client.get(f"/articles/{article['id']}")) == (404, "not_found")


async def test_withdrawal_stops_serving_images(patient, article):
    await run_command("withdraw-article", "stiff-shoulders")

    assert read_error(await patient.get(article["cover"]["url"])) == (404, "not_found")


@pytest.mark.parametrize(
    ("options", "expected_titles"), [([], []), (["--language", "ja"], ["Shoulders"])]
)
async def test_withdrawal_covers_chosen_languages(
    article, publish_article, list_titles, options, expected_titles
):
    await publish_article(ENGLISH)

    await run_command("withdraw-article", "stiff-shoulders", *options)

    assert await list_titles() == expected_titles


async def test_withdrawal_of_unknown_slug_fails(app):
    with pytest.raises(NotFoundError, match="'typo'"):
        await run_command("withdraw-article", "typo")
