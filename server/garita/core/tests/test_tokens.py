from garita.core.tokens import generate_token


def test_tokens_are_twenty_digits_and_distinct():
    tokens = {generate_token() for _ in range(1000)}

    assert len(tokens) == 1000
    assert all(len(token) == 20 and token.isdecimal() for token in tokens)
