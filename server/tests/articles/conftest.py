import pytest

from tests.support.clients import build_image

ARTICLE_TEXT = """\
---
slug: stiff-shoulders
language: ja
title: 肩こりの3分ケア
category: relief
supervisor: Test Supervisor
minutes: 3
cover: cover.jpg
---

## 手順

1. 肩を上げます。
2. 力を抜きます。

![姿勢](姿勢.png)

[詳しく](https://example.com/shoulders)
"""


@pytest.fixture
def article_directory(tmp_path):
    directory = tmp_path / "articles"
    directory.mkdir()
    (directory / "cover.jpg").write_bytes(build_image())
    (directory / "姿勢.png").write_bytes(build_image("PNG"))
    return directory


@pytest.fixture
def write_article(article_directory):
    """Write a valid article, with each key of `replacements` replaced by its value."""

    def write_file(replacements=(), *, name="article.md", encoding="utf-8"):
        text = ARTICLE_TEXT
        for old_text, new_text in dict(replacements).items():
            assert old_text in text
            text = text.replace(old_text, new_text)
        path = article_directory / name
        path.write_bytes(text.encode(encoding))
        return path

    return write_file
