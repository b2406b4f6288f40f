from haribiyori.errors import ApiError


class QuestionnaireAlreadySentError(ApiError):
    status_code = 409
    code = "questionnaire_already_sent"
