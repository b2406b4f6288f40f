import pytest

from haribiyori.articles.errors import ArticleFileError
from haribiyori.articles.files import MAX_FILE_BYTES, read_article_file
from tests.support.clients import build_image


def test_steps_are_top_level_numbered_items(write_article):
    path = write_article({"抜きます。": "抜きます。\n   1. Nested\n\n- Bullet"})

    assert read_article_file(path).body.step_count == 2


@pytest.mark.parametrize(
    "replacements",
    [
        pytest.param({"---\nslug": "\ufeff---\nslug"}, id="BOM"),
        pytest.param({"---\nslug": "\n---\nslug", "---\n\n": "---\n"}, id="moved blank line"),
        pytest.param({"\n": "\r\n"}, id="CRLF"),
        pytest.param({"\n": " \u3000\n"}, id="trailing spaces"),
        pytest.param({" ": "\u00a0"}, id="no-break spaces"),
        pytest.param({"category: relief": "Category: RELIEF "}, id="case"),
        pytest.param({"minutes: 3": "ｍｉｎｕｔｅｓ：\u3000３"}, id="full-width field"),
        pytest.param({"language: ja": "language:ja"}, id="no space after colon"),
        pytest.param({"1. ": "１．", "2. ": "２.\u3000"}, id="full-width step numbers"),
        pytest.param({"## ": "##\u3000"}, id="full-width space in heading"),
    ],
)
def test_variant_equals_clean_file(write_article, replacements):
    expected_file = read_article_file(write_article())

    assert read_article_file(write_article(replacements)) == expected_file


@pytest.mark.parametrize("title", ["1.10", "no", "2027-01-01"])
def test_title_stays_text(write_article, title):
    path = write_article({"肩こりの3分ケア": title})

    assert read_article_file(path).front_matter.title == title


@pytest.mark.parametrize("keyword", ["none", "None", "なし"])
def test_unreviewed_article_has_no_supervisor(write_article, keyword):
    path = write_article({"Test Supervisor": keyword})

    assert read_article_file(path).front_matter.supervisor is None


@pytest.mark.parametrize("encoding", ["shift_jis", "euc_jp", "utf-16"])
def test_other_encoding_is_named(write_article, encoding):
    with pytest.raises(ArticleFileError, match="encoding: save the file as UTF-8"):
        read_article_file(write_article(encoding=encoding))


@pytest.mark.parametrize(
    ("replacements", "expected_message"),
    [
        ({"---\nslug": "slug"}, "front matter: start the file"),
        ({"肩こりの3分ケア": "Care: shoulders"}, "front matter: invalid YAML"),
        ({"肩こりの3分ケア": "Stretch #1"}, "title: quote a value that contains ' #'"),
        ({"Test Supervisor": ""}, "supervisor: Field required"),
        ({"relief": "beauty"}, "category: Input should be 'relief' or 'prevention'"),
        ({"relief": "[relief, prevention]"}, "category: expected exactly one value"),
        ({"minutes: 3": "title: Second"}, "title: expected exactly one value"),
        ({"minutes": "minute"}, "minute: Extra inputs"),
        ({"stiff-shoulders": "stiff shoulders"}, "slug: "),
        ({"cover.jpg": "missing.jpg"}, "cover: image 'missing.jpg' is not a file"),
        ({"cover.jpg": "article.md"}, "cover: .* not a valid JPEG or PNG"),
        ({"姿勢.png": "https://example.com/a.png"}, "line 16: image .* is not a file"),
        ({"![姿勢](姿勢.png)": "**![姿勢](姿勢.png)**"}, "line 16: an image cannot be inside"),
        ({"https:": "http:"}, "line 18: link .* must start with https://"),
        ({"https:": "javascript:"}, "line 18: link .* must start with https://"),
        ({"抜きます。": "抜きます。\n<b>注意</b>"}, "line 15: HTML is not supported"),
        ({"## 手順": "| a |\n| - |"}, "line 11: a table is not supported"),
        ({"手順": "\x00"}, "line 11: remove the control character"),
        ({"手順": "\x1b[31m手順"}, "line 11: remove the control character"),
        ({"手順": "a" * MAX_FILE_BYTES}, "size: "),
    ],
)
def test_fault_is_located(write_article, replacements, expected_message):
    with pytest.raises(ArticleFileError, match=f"^{expected_message}"):
        read_article_file(write_article(replacements))


def test_image_outside_article_directory_is_refused(write_article, article_directory):
    (article_directory.parent / "private.jpg").write_bytes(build_image())

    with pytest.raises(ArticleFileError, match="in or below the article's directory"):
        read_article_file(write_article({"cover.jpg": "../private.jpg"}))
