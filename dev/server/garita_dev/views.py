import segno
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from garita_dev.demo import TOKEN_DESCRIPTIONS, TOKENS


def show_demo_codes(request: HttpRequest) -> HttpResponse:
    codes = [
        {"description": TOKEN_DESCRIPTIONS[key], "token": token, "url": segno.make_qr(token).svg_data_uri(scale=8)}
        for key, token in TOKENS.items()
    ]
    return render(request, "garita_dev/codes.html", {"codes": codes})
