class ArticleFileError(Exception):
    """A fault in an article's file. `location` is a front matter field or a line."""

    def __init__(self, location: str, reason: str) -> None:
        super().__init__(f"{location}: {reason}")
