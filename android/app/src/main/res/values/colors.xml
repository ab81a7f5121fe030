<resources>
    <color name="graphite">#23292E</color>
</resources>
